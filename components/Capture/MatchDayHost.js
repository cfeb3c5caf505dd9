import {useReminderSync} from '../Schedule/useReminderSync';
import {TapSender} from '../Scorer/TapSender';
import {ResumePrompt} from './ResumePrompt';

/** The match-day work that continues on every screen while a user is signed in. */
export function MatchDayHost() {
  useReminderSync();
  return (
    <>
      <ResumePrompt />
      <TapSender />
    </>
  );
}
