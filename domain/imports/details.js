import { RuleError } from '../errors.js';

/** Builds an error or a warning of a row, in the shape of a RuleError's detail. */
export const createDetail = (code, path, message, params = {}) => ({ path, code, message, params });

/** A detail that asks for the option `path`, with its candidate values. */
export const createQuestion = (path, choices, message, params) => ({
  ...createDetail('option_required', path, message, params),
  choices,
});

export const createQuestionError = (questions) =>
  new RuleError({
    code: 'option_required',
    message: questions.map(({ message }) => message).join('; '),
    details: questions,
  });

export const rejectRow = (row, ...errors) => ({ row, action: 'rejected', errors });
