import {configure} from '@testing-library/react-native';

// The default of 1 s makes `findBy` and `waitFor` fail on a busy machine.
configure({asyncUtilTimeout: 30_000});
