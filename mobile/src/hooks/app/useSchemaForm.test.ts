import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod/v3';
import { useSchemaForm } from './useSchemaForm';

const schema = z
  .object({ name: z.string().trim().min(2, 'tooShort').regex(/^\w+$/, 'characters') })
  .refine(({ name }) => name !== 'reserved');

async function submitForm(values) {
  const [onValid, onInvalid] = [jest.fn(), jest.fn()];
  const { result } = renderHook(() => useSchemaForm(schema, values));
  await act(() => result.current.handleSubmit(onValid, onInvalid)());
  return { submitted: onValid.mock.lastCall?.[0], errors: onInvalid.mock.lastCall?.[0] };
}

test('submits the parsed values', async () => {
  expect((await submitForm({ name: ' Anna ' })).submitted).toEqual({ name: 'Anna' });
});

test('reports the first issue of a field', async () => {
  expect((await submitForm({ name: '!' })).errors).toMatchObject({ name: { message: 'tooShort' } });
});

test('does not submit after an issue that names no field', async () => {
  expect((await submitForm({ name: 'reserved' })).submitted).toBeUndefined();
});
