import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Extraction } from '@coffee-cart/core/contracts/receipts';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { workerEntry } from '../../common/worker-entry';
import { ReceiptReader, type ReadRequest } from '../receipt-reader';

/** Long enough for the next receipt of a pile; then its memory goes back. */
const IDLE_MS = 120_000;
/** Otherwise glibc keeps the 150 MB that compiling the runtime takes. */
const RETURN_FREED_MEMORY = { MALLOC_TRIM_THRESHOLD_: '131072' };
/** One compiler at a time and a small nursery save another 70 MB. */
const FRUGAL_FLAGS = [
  '--wasm-num-compilation-tasks=1',
  '--max-semi-space-size=2',
];

/**
 * Reads one photo at a time in a child process, because the networks would
 * block the event loop and cannot be interrupted except by ending it.
 */
@Injectable()
export class OcrProcess extends ReceiptReader implements OnModuleDestroy {
  private child?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;
  private lastTurn: Promise<unknown> = Promise.resolve();

  read(request: ReadRequest, signal: AbortSignal): Promise<Extraction> {
    const turn = this.lastTurn.then(() => this.ask(request, signal));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  onModuleDestroy(): void {
    this.stop();
  }

  private async ask(
    request: ReadRequest,
    signal: AbortSignal,
  ): Promise<Extraction> {
    signal.throwIfAborted();
    clearTimeout(this.idleTimer);
    const child = this.child?.connected ? this.child : this.start();
    const ended = new AbortController();
    const onExit = (): void => ended.abort(new Error('The reader stopped.'));
    child.once('exit', onExit);
    try {
      child.send(request);
      const [extraction] = (await once(child, 'message', {
        signal: AbortSignal.any([signal, ended.signal]),
      })) as [Extraction];
      this.idleTimer = setTimeout(() => this.stop(), IDLE_MS).unref();
      return extraction;
    } catch (error) {
      this.stop();
      throw error;
    } finally {
      child.off('exit', onExit);
    }
  }

  private start(): ChildProcess {
    const { file, execArgv } = workerEntry('receipts/ocr/ocr.worker');
    this.child = fork(file, {
      execArgv: [...execArgv, ...FRUGAL_FLAGS],
      env: { ...process.env, ...RETURN_FREED_MEMORY },
      serialization: 'advanced',
    });
    // Between readings nobody else listens, and an unheard error would end the server.
    return this.child.on('error', () => undefined);
  }

  private stop(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
