import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// Made on first use: a deploy loads this code without credentials, only to list the functions.
const app = () => getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

export const db = () => getFirestore(app());
export const auth = () => getAuth(app());
