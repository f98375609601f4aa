import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import type { Http } from '../services/http';
import type { Persistence } from './persistence/createPersistence';
import type { RootState } from './rootReducer';

export type { RootState };

export interface ThunkExtra {
  services: AppServices;
  http: Http;
  persistence: Persistence;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
