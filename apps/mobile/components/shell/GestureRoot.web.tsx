// The web app uses no gestures, and leaving their library out keeps its first load small.
export { Fragment as GestureRoot } from 'react';
