import { createSlice, original } from '@reduxjs/toolkit';
import { changeTargetRange } from '../../domain/rangePeriods';
import { targetRangeSchema } from '../../domain/schemas/targetRangeSchema';
import getIndexById from './getIndexById';
import { onboardingCompleted } from './profileSlice';

const slice = createSlice({
  name: 'rangePeriods',
  initialState: [],
  reducers: {
    targetRangeChanged: (state, { payload: { targetRange, today } }) =>
      changeTargetRange(
        original(state),
        targetRangeSchema.parse(targetRange),
        today,
      ),
    rangePeriodCorrected(state, { payload: targetRange }) {
      const bounds = targetRangeSchema.parse(targetRange);
      Object.assign(state[getIndexById(state, bounds.id)], bounds);
    },
  },
  extraReducers: builder =>
    builder.addCase(onboardingCompleted, (state, { payload }) => [
      {
        ...targetRangeSchema.parse(payload.targetRange),
        startDate: payload.today,
        endDate: null,
      },
    ]),
});

export const { targetRangeChanged, rangePeriodCorrected } = slice.actions;

export default slice.reducer;
