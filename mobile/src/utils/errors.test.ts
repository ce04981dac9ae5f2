import { ApiError } from '../services/apiError';
import { getErrorMessage, showServerError } from './errors';

function listErrorPaths(error, options) {
  const form = { getValues: () => ({ title: '', assigneeIds: [] }), setError: jest.fn() };
  showServerError(form, error, options);
  return form.setError.mock.calls.map(([errorPath]) => errorPath);
}

function buildValidationError(...fields) {
  return new ApiError('validation_failed', { errors: fields.map((field) => ({ field, code: 'invalid' })) });
}

it.each([
  ['a field error on its field', buildValidationError('title'), {}, ['title']],
  ['an item error on its list', buildValidationError('assigneeIds.0'), {}, ['assigneeIds']],
  ['a prefixed error on its field', buildValidationError('task.title'), { pathPrefix: 'task.' }, ['title']],
  ['an unknown field on the form', buildValidationError('title', 'titleCase'), {}, ['title', 'root.server']],
  ['a mapped code on its field', new ApiError('email_taken'), { fieldByCode: { email_taken: 'title' } }, ['title']],
  ['any other error on the form', new ApiError('timeout'), {}, ['root.server']],
])('shows %s', (_name, error, options, expected) => {
  expect(listErrorPaths(error, options)).toEqual(expected);
});

it.each([new ApiError('added_later'), new TypeError('undefined is not a function')])(
  'hides the text of %s',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
