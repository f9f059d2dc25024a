import {configure} from '@testing-library/react-native';

// React Native loads its modules on first use, which takes seconds with a cold Babel cache.
configure({asyncUtilTimeout: 30_000});
