import type {
  ImportQuestion,
  ImportRow,
} from '@coffee-cart/core/contracts/imports';
import { countOf } from '@coffee-cart/core/text';
import { AppError } from '../common/errors';
import type { Refusal } from './reading/sheet';

export class FileRefusedError extends AppError {
  constructor({ code, message }: Pick<Refusal, 'code' | 'message'>) {
    super(code === 'too_large' ? 413 : 400, code, message);
  }
}

export class OpenQuestionError extends AppError {
  constructor({ text }: ImportQuestion) {
    super(409, 'question_open', `Answer this first: ${text}`);
  }
}

export class RowErrorsError extends AppError {
  constructor(failed: readonly ImportRow[]) {
    const [first] = failed;
    super(
      409,
      'rows_have_errors',
      `${countOf(failed.length, 'row has', 'rows have')} errors, so nothing was imported. Row ${first?.row}: ${first?.errors[0]?.message}`,
    );
  }
}
