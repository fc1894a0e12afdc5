import { createURL } from 'expo-linking';

export const linkingOptions = { enabled: true, prefixes: [createURL('/')] };
