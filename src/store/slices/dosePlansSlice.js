import { createSlice } from '@reduxjs/toolkit';
import { sort } from 'd3-array';
import { dosePlanSchema } from '../../domain/schemas/dosePlanSchema';
import getIndexById from './getIndexById';

const slice = createSlice({
  name: 'dosePlans',
  initialState: [],
  reducers: {
    /** Replaces a plan with the same id or the same start date. */
    dosePlanSaved(state, { payload }) {
      const plan = dosePlanSchema.parse(payload);
      const otherPlans = state.filter(
        ({ id, startDate }) => id !== plan.id && startDate !== plan.startDate,
      );
      return sort([...otherPlans, plan], ({ startDate }) => startDate);
    },
    /** The user answered that the plan has not changed since the latest result. */
    dosePlanConfirmed(state, { payload: { id, updatedAt } }) {
      state[getIndexById(state, id)].updatedAt = updatedAt;
    },
    dosePlanDeleted(state, { payload: id }) {
      state.splice(getIndexById(state, id), 1);
    },
  },
});

export const { dosePlanSaved, dosePlanConfirmed, dosePlanDeleted } =
  slice.actions;

export default slice.reducer;
