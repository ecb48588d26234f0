import type * as Native from './moveFocus';

export const moveFocus: typeof Native.moveFocus = control => control.focus();
