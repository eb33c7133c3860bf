import { z } from 'zod';
import { TABLET_MG_LIMITS } from '../limits';
import {
  createDecimalField,
  idField,
  instantField,
  makeOptional,
  medicationNameField,
  nameField,
} from './fields';

export const profileSchema = z.object({
  id: idField,
  displayName: makeOptional(nameField),
  medicationName: medicationNameField,
  tabletMg: createDecimalField(TABLET_MG_LIMITS, 'tabletOutOfRange'),
  hasSingleTabletStrength: z.boolean(),
  language: z.string().min(2),
  disclaimerAcceptedAt: instantField,
  analyticsEnabled: z.boolean(),
});
