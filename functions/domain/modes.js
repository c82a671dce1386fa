export const MODES = ['1v1', '2v2', '3v3', '4v4', '5v5'];

export const teamSize = (mode) => MODES.indexOf(mode) + 1;
