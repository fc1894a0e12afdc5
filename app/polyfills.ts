import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, from which the uuid package takes its random bytes.
Object.assign(globalThis, { crypto: { getRandomValues } });
