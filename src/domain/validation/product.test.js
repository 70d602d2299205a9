import {createProductSchema} from './product';

it("rejects another product's code", async () => {
  const values = {name: 'Tonic', price: '2', code: ' P-109 '};

  await expect(
    createProductSchema([{code: 'P-109'}]).validate(values),
  ).rejects.toMatchObject({path: 'code'});
});
