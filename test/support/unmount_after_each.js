import {cleanupAsync} from '@testing-library/react-native/pure';

// The library's own cleanup waits first, so a late response would render outside act().
afterEach(cleanupAsync);
