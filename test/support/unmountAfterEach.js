import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own hook yields to the event loop before it unmounts. The app's timers (sync polling
// and the tab navigator's transition) would then update state outside act().
afterEach(cleanupAsync);
