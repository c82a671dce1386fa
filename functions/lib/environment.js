/** Test money and local receipts exist only where this is true. */
export const isEmulated = () => process.env.FUNCTIONS_EMULATOR === 'true';
