import { createSlice } from '@reduxjs/toolkit';

// PLACEHOLDER
export const matchSlice = createSlice({ name: 'match', initialState: {}, reducers: {} });
