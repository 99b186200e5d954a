import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// The real server answers whenever it is ready, so React state also changes outside act().
const reportError = console.error;
console.error = (...args) => {
  if (!/not wrapped in act|not configured to support act/.test(String(args[0]))) reportError(...args);
};
