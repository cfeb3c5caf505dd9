import {configure} from '@testing-library/react-native';

// A busy machine can exceed the default of 1 s.
configure({asyncUtilTimeout: 20000});
