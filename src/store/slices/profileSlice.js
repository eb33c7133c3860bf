import { createSlice } from '@reduxjs/toolkit';
import RuleError from '../../domain/RuleError';
import { profileSchema } from '../../domain/schemas/profileSchema';

const slice = createSlice({
  name: 'profile',
  initialState: null,
  reducers: {
    /** Payload: `{profile, targetRange, today}`. The rangePeriods slice handles it too. */
    onboardingCompleted(state, { payload: { profile } }) {
      if (state !== null) {
        throw new RuleError('profileExists', 'A profile is already stored');
      }
      return profileSchema.parse(profile);
    },
    profileUpdated: (state, { payload: changes }) =>
      profileSchema.parse({ ...state, ...changes }),
  },
});

export const { onboardingCompleted, profileUpdated } = slice.actions;

export default slice.reducer;
