import {randomUUID} from 'expo-crypto';
import {useState} from 'react';

/** Returns one UUID for the component's lifetime. Sent with a create, it makes a retry idempotent. */
export function useClientId() {
  const [clientId] = useState(randomUUID);
  return clientId;
}
