export const PhoneSettings = () => null;
