import type {
  SignedIn,
  SignInOptions,
} from '@coffee-cart/core/contracts/account';
import { Body, Controller, Get, HttpCode, Ip, Post } from '@nestjs/common';
import { For } from '../common/access';
import { Mailer } from '../mail/mailer';
import { CurrentSession } from './access.guard';
import { RequestSignInDto, VerifySignInDto } from './dto/sign-in.dto';
import { SessionsService, type Session } from './sessions.service';
import { SignInService } from './sign-in.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
    private readonly mailer: Mailer,
  ) {}

  @Get('options')
  @For('anyone', 'Where sign-in codes are delivered')
  options(): SignInOptions {
    return { delivery: this.mailer.delivery };
  }

  @Post('request')
  @HttpCode(200)
  @For('anyone', 'Send a sign-in code and link')
  async request(
    @Body() { email }: RequestSignInDto,
    @Ip() caller: string,
  ): Promise<SignInOptions> {
    await this.signIn.request(email, caller);
    return this.options();
  }

  @Post('verify')
  @HttpCode(200)
  @For('anyone', 'Exchange a code or a link for a session token')
  verify(
    @Body() input: VerifySignInDto,
    @Ip() caller: string,
  ): Promise<SignedIn> {
    return this.signIn.verify(input, caller);
  }

  @Post('sign-out')
  @HttpCode(204)
  @For('signed-in', 'End this session')
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.end(session);
  }
}
