import type { ErrorReply } from '@coffee-cart/core/contracts/common';
import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { toCamelCase } from 'drizzle-orm/casing';
import type { Response } from 'express';
import {
  FOREIGN_KEY_VIOLATION,
  sqlFailure,
  UNIQUE_VIOLATION,
  type SqlFailure,
} from '../database/sql-failure';
import {
  AppError,
  DiskFullError,
  ForbiddenError,
  InvalidError,
} from './errors';
import { Terminal } from './terminal';

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
const TRY_AGAIN =
  /^(08|53|57|40)\w{3}$|^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENOTF|EAI_)/;
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded|Client has enc)/;
const BAD_VALUE = /^(22\w{3}|23514|23502|54000)$/;
const POLICY_VIOLATION = '42501';

/** Refusals from Express, its body parsers and Nest's router. */
function fromHttp(error: unknown): AppError | undefined {
  const { message, status: own } = error as Error & { status?: number };
  const status = error instanceof HttpException ? error.getStatus() : own;
  if (!status || status >= 500) return undefined;
  if (status === 404) return new AppError(404, 'not_found', 'No such address.');
  return status === 413
    ? new AppError(413, 'too_large', 'That is too large to accept.')
    : new AppError(status, 'invalid', `The request cannot be read: ${message}`);
}

function fromForeignKey({ message, constraint = '' }: SqlFailure): AppError {
  if (!message.startsWith('insert or update')) {
    return new AppError(409, 'conflict', 'Other records still use this one.');
  }
  const field = toCamelCase(constraint.replace(/_fk$/, ''));
  return new AppError(404, 'not_found', `${field}: No such record.`, {
    fields: { [field]: 'No such record.' },
  });
}

function fromSystem(failure: SqlFailure): AppError | undefined {
  const code = String(failure.code);
  if (code === FOREIGN_KEY_VIOLATION) return fromForeignKey(failure);
  if (code === POLICY_VIOLATION) return new ForbiddenError();
  if (code === UNIQUE_VIOLATION) {
    return new AppError(409, 'conflict', 'That record already exists.');
  }
  if (BAD_VALUE.test(code)) {
    return new InvalidError('A value is out of range or in the wrong form.');
  }
  if (DISK_FULL.test(code)) return new DiskFullError();
  if (TRY_AGAIN.test(code) || CONNECTION_LOST.test(failure.message)) {
    const message = 'The database is not answering. Try again in a moment.';
    return new AppError(503, 'unavailable', message);
  }
  return undefined;
}

/** Gives every failure one shape, and keeps the unexpected ones private. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly terminal: Terminal) {}

  catch(thrown: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message, details } =
      thrown instanceof AppError ? thrown : this.explain(sqlFailure(thrown));
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const reply: ErrorReply = { code, message, ...details };
    response.removeHeader('Content-Disposition');
    response.status(status).type('json').set('Cache-Control', 'no-store');
    response.json(reply);
  }

  private explain(failure: SqlFailure): AppError {
    const known = fromHttp(failure) ?? fromSystem(failure);
    if (known && known.status < 500) return known;
    this.terminal.print(known ? failure.message : String(failure.stack));
    return (
      known ?? new AppError(500, 'internal', 'The server failed. Try again.')
    );
  }
}
