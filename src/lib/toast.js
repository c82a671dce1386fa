import { create } from 'zustand';
import { describeError } from './errors.js';

export const useToast = create(() => ({ message: null }));

export const showToast = (message) => useToast.setState({ message });
export const showError = (error) => showToast(describeError(error));
