import { useServer } from '../../test/server';
import { uniqueEmail } from '../client/local-server';
import { MailDownError, Mailer } from '../mail/mailer';

const server = useServer();
let owner, employee, eli;

beforeEach(async () => {
  ({ owner, employee } = await server.newCart());
  eli = `/members/${employee.member.id}`;
});

const invitationTo = async (email) => {
  const { link } = await server.lastMessage(email);
  return () =>
    server.anyone.post('/auth/verify', { linkToken: link.split('#token=')[1] });
};

describe('the team', () => {
  test('an address is one member however it is typed', async () => {
    const email = uniqueEmail('ana');
    const ana = await owner.post('/members', {
      name: 'Ana',
      email: ` ${email.toUpperCase()} `,
      payRate: '18,50',
    });
    expect(ana).toMatchObject({
      email,
      status: 'invited',
      role: 'employee',
      payRate: '18.5',
    });
    await expect(
      owner.post('/members', { name: 'Ana', email }),
    ).rejects.toMatchObject({ code: 'address_taken' });
  });

  test('a mistyped invitation is put right, and the stray link lets nobody in', async () => {
    const [typo, email] = [uniqueEmail('aan'), uniqueEmail('ana')];
    const { id } = await owner.post('/members', { name: 'Ana', email: typo });
    const stray = await invitationTo(typo);
    await expect(
      owner.patch(`/members/${id}`, { email: owner.member.email }),
    ).rejects.toMatchObject({ code: 'address_taken' });
    await owner.patch(`/members/${id}`, { email });
    expect((await stray()).member).toBeNull();
    expect((await (await invitationTo(email))()).member.id).toBe(id);
    await expect(
      owner.patch(`/members/${id}`, { email: typo }),
    ).rejects.toMatchObject({ status: 400 });
  });

  test('with the mail server down, the member is saved and the reply says so', async () => {
    jest
      .spyOn(server.app.get(Mailer), 'send')
      .mockRejectedValueOnce(new MailDownError());
    const ana = await owner.post('/members', {
      name: 'Ana',
      email: uniqueEmail('ana'),
    });
    expect(ana.mailProblem).toContain('no e-mail was sent');
    expect(
      await owner.post(`/members/${ana.id}/reset-sign-in`),
    ).not.toHaveProperty('mailProblem');
    expect((await (await invitationTo(ana.email))()).member.id).toBe(ana.id);
  });

  test('employees reach neither the routes nor the table', async () => {
    await expect(employee.get('/members')).rejects.toMatchObject({
      status: 403,
    });
    await expect(employee.patch(eli, { role: 'owner' })).rejects.toMatchObject({
      status: 403,
    });
    expect(await server.sqlAs(employee, 'select * from members')).toEqual([]);
  });

  test('deactivating locks out at once, and only a new link lets back in', async () => {
    await owner.post(`${eli}/deactivate`);
    await expect(employee.get('/me')).rejects.toMatchObject({
      status: 403,
      code: 'deactivated',
    });
    await expect(owner.post(`${eli}/reset-sign-in`)).rejects.toMatchObject({
      code: 'member_deactivated',
    });
    await owner.post(`${eli}/reactivate`);
    await expect(employee.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(
      (await (await invitationTo(employee.member.email))()).member.status,
    ).toBe('active');
  });

  test('resetting sign-in ends the sessions', async () => {
    await owner.post(`${eli}/reset-sign-in`);
    await expect(employee.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('the last active owner', () => {
  const deactivate = (by, { member }) =>
    by.post(`/members/${member.id}/deactivate`);
  const demote = (by, { member }) =>
    by.patch(`/members/${member.id}`, { role: 'employee' });

  test.each([deactivate, demote])(
    'is kept from %p, though another is invited',
    async (act) => {
      await owner.post('/members', {
        name: 'Pat',
        email: uniqueEmail('pat'),
        role: 'owner',
      });
      await expect(act(owner, owner)).rejects.toMatchObject({
        status: 409,
        code: 'last_owner',
      });
    },
  );

  test.each([
    [deactivate, deactivate],
    [demote, deactivate],
    [demote, demote],
  ])(
    'is kept when two owners %p and %p each other at once',
    async (first, second) => {
      const partner = await server.addMember(owner, { role: 'owner' });
      await Promise.allSettled([first(owner, partner), second(partner, owner)]);
      const left = await server.sql(
        `select 1 from members where business_id = '${owner.member.businessId}' and role = 'owner' and status = 'active'`,
      );
      expect(left).toHaveLength(1);
    },
  );

  test.each([deactivate, demote])(
    'may %p themselves once there is another',
    async (act) => {
      await server.addMember(owner, { role: 'owner' });
      expect(await act(owner, owner)).toMatchObject({ id: owner.member.id });
    },
  );
});

describe('weekly availability', () => {
  const slot = (weekday, startTime, endTime) => ({
    weekday,
    startTime,
    endTime,
  });

  test('is replaced whole, sorted and joined', async () => {
    await owner.put(`${eli}/availability`, {
      slots: [slot(5, '07:00', '08:00')],
    });
    await employee.put(`${eli}/availability`, {
      slots: [
        slot(1, '10:00', '15:00'),
        slot(0, '18:00', '24:00'),
        slot(1, '07:00', '11:00'),
      ],
    });
    expect(await owner.get(`${eli}/availability`)).toEqual({
      slots: [slot(0, '18:00', '24:00'), slot(1, '07:00', '15:00')],
    });
    await employee.put(`${eli}/availability`, { slots: [] });
    expect(await employee.get(`${eli}/availability`)).toEqual({ slots: [] });
  });

  test.each([
    ['weekday', slot(7, '07:00', '08:00')],
    ['startTime', slot(1, '7am', '08:00')],
    ['endTime', slot(1, '07:00', '24:01')],
    ['endTime', slot(1, '15:00', '07:00')],
  ])('a bad %s is named', async (name, bad) => {
    await expect(
      employee.put(`${eli}/availability`, { slots: [bad] }),
    ).rejects.toMatchObject({
      fields: { [`slots.0.${name}`]: expect.any(String) },
    });
  });

  test("someone else's is closed to an employee, and to another business", async () => {
    const path = `/members/${owner.member.id}/availability`;
    await owner.put(path, { slots: [slot(1, '07:00', '08:00')] });
    await expect(employee.get(path)).rejects.toMatchObject({ status: 403 });
    await expect(employee.put(path, { slots: [] })).rejects.toMatchObject({
      status: 403,
    });
    expect(await server.sqlAs(employee, 'select * from availability')).toEqual(
      [],
    );
    const stranger = (await server.newBusiness()).owner;
    await expect(stranger.put(path, { slots: [] })).rejects.toMatchObject({
      status: 404,
    });
  });
});
