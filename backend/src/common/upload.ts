import {
  applyDecorators,
  createParamDecorator,
  PayloadTooLargeException,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import type { Request } from 'express';
import type { Observable } from 'rxjs';
import { AppError, InvalidError } from './errors';

/** Accepts a multipart form with one file, of at most `mostBytes`, in memory. */
export function AcceptsFile(field: string, mostBytes: number): MethodDecorator {
  const limits = { fileSize: mostBytes, files: 1, fields: 20 };

  class Upload extends FileInterceptor(field, {
    limits,
    defParamCharset: 'utf8',
  } as object) {
    override async intercept(
      context: ExecutionContext,
      next: CallHandler,
    ): Promise<Observable<unknown>> {
      try {
        return await super.intercept(context, next);
      } catch (error) {
        if (error instanceof PayloadTooLargeException) {
          const most = Math.round(mostBytes / 1e6);
          throw new AppError(
            413,
            'too_large',
            `The file is larger than ${most} MB.`,
          );
        }
        throw new InvalidError(
          `The upload cannot be read: ${(error as Error).message}`,
        );
      }
    }
  }
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    UseInterceptors(Upload),
  );
}

/** The file that `AcceptsFile` took in; its field's name is for the error. */
export const TheFile = createParamDecorator((field: string, context) => {
  const { file } = context.switchToHttp().getRequest<Request>();
  if (!file) throw new InvalidError({ [field]: 'Attach a file.' });
  return file;
});
