import {createClientSchema, toClientFields, toClientFormValues} from './client';

const createValues = overrides => ({
  ...toClientFormValues(),
  name: 'Café Aurora',
  pin: '48.01, 11.02',
  ...overrides,
});

function validateValues(overrides, client) {
  const schema = createClientSchema([{code: '0042'}], client);
  return schema.validate(createValues(overrides));
}

describe('createClientSchema', () => {
  it.each([
    [{name: '  '}, 'name'],
    [{pin: ''}, 'pin'],
    [{pin: '14 Linden Road'}, 'pin'],
    [{code: ' 0042 '}, 'code'],
    [{openingBalance: '12,50'}, 'openingBalanceDate'],
  ])('rejects %j at %s', async (overrides, path) => {
    await expect(validateValues(overrides)).rejects.toMatchObject({path});
  });

  it.each([
    ['twelve', 'common:validation.amount.invalid'],
    ['1,250', 'common:validation.amount.ambiguous'],
    ['0.125', 'common:validation.amount.tooManyDecimals'],
    ['1000000000000.01', 'common:validation.amount.tooLarge'],
  ])(
    'rejects the opening balance %s with %s',
    async (openingBalance, message) => {
      await expect(
        validateValues({openingBalance, openingBalanceDate: '2027-03-01'}),
      ).rejects.toMatchObject({message});
    },
  );

  it('lets an imported client stay without a pin', async () => {
    await expect(
      validateValues({pin: ''}, {lat: null, lng: null}),
    ).resolves.toMatchObject({pin: ''});
  });
});

describe('toClientFields', () => {
  it('converts blank texts to null', () => {
    expect(toClientFields(createValues({contact: ' '}))).toEqual({
      name: 'Café Aurora',
      contact: null,
      addressLine: null,
      lat: 48.01,
      lng: 11.02,
      code: null,
      openingBalance: null,
      openingBalanceDate: null,
    });
  });

  it('keeps the date of a zero balance', () => {
    const values = createValues({
      openingBalance: '0,00',
      openingBalanceDate: '2027-03-01',
    });

    expect(toClientFields(values)).toMatchObject({
      openingBalance: 0,
      openingBalanceDate: '2027-03-01',
    });
  });

  it('drops the date of a cleared balance', () => {
    const values = createValues({openingBalanceDate: '2027-03-01'});

    expect(toClientFields(values).openingBalanceDate).toBeNull();
  });
});
