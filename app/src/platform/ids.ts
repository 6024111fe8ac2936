import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers offer randomUUID only on HTTPS and localhost; random bytes are there everywhere.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
