export const screens = {};
export const useBadge = () => 0;
