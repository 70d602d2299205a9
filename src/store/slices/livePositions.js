import {createSlice} from '@reduxjs/toolkit';
import {getLatestPosition} from '../../domain/teamMap';
import {positionReceived} from './syncStatus';

/** The latest socket position of each user, by user id. It is not persisted. */
export const livePositionsSlice = createSlice({
  name: 'livePositions',
  initialState: {},
  extraReducers: builder => {
    builder.addCase(positionReceived, (positions, {payload: position}) => {
      positions[position.userId] = getLatestPosition(
        position,
        positions[position.userId],
      );
    });
  },
});

export const selectLivePositions = livePositionsSlice.selectSlice;
