import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getNow } from '../context/ClockContext';

/**
 * react-hook-form's `useForm`, validated by a record's schema.
 *
 * @param {Object} options
 * @param {Object} options.defaultValues
 * @param {function(string): Object} options.createSchema Takes the local date-time.
 * @param {function(Object): Object} [options.toRecord] Maps form values to the schema's input.
 */
export default function useSchemaForm({
  defaultValues,
  createSchema,
  toRecord = values => values,
}) {
  return useForm({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createSchema(getNow()))(toRecord(values), context, options),
  });
}
