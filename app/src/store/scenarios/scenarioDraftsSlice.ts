import { createSlice } from '@reduxjs/toolkit';

// PLACEHOLDER
export const scenarioDraftsSlice = createSlice({
  name: 'scenarioDrafts',
  initialState: {},
  reducers: {},
});
