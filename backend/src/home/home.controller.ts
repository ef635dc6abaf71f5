import type { Home } from '@coffee-cart/core/contracts/home';
import { Controller, Get } from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { HomeService } from './home.service';

@Controller('home')
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Get()
  @For('staff', 'Get everything that the home screen shows')
  get(@As() caller: Caller): Promise<Home> {
    return caller.read((scope) => this.home.get(scope));
  }
}
