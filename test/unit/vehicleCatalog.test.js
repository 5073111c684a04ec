import { listCatalogOptions } from '../../src/utils/vehicleCatalog';

function listModelsByMake(vehicleType) {
  const { makes } = listCatalogOptions({ vehicleType, make: '', model: '' });
  return makes.map((make) => listCatalogOptions({ vehicleType, make, model: '' }).models);
}

test('the catalog has at least 40 makes and 250 models', () => {
  const modelsByMake = ['car', 'kart'].flatMap(listModelsByMake);

  expect(modelsByMake.length).toBeGreaterThanOrEqual(40);
  expect(modelsByMake.flat().length).toBeGreaterThanOrEqual(250);
});

test('a make and model typed in another letter case find their trims', () => {
  const { trims } = listCatalogOptions({ vehicleType: 'car', make: ' bmw', model: 'm8 ' });

  expect(trims).toEqual(['GTE']);
});

test('a make that is not in the catalog offers no models', () => {
  expect(listCatalogOptions({ vehicleType: 'car', make: 'constructor', model: '' }).models).toEqual(
    [],
  );
});
