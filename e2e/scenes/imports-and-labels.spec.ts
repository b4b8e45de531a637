import { ADMIN_URL, defineBackOfficeScene } from '../support/back-office';
import { openImportPreview, uploadImportFile } from '../support/imports';

const HEADER = 'Object Number,Title,Maker,Object Date,Materials,Credit Line,Dimensions,';
const NEW_ARTWORKS = [
  HEADER,
  '2031.4.1,Low Tide at Saltcombe,Inès Marchetti,1924,Oil on canvas,Gift of the artist,61 × 76 cm,',
  `2031.4.2,${'The harbour seen from the old customs house '.repeat(6)},Łukasz Wójcik,c. 1930,Etching,Purchase,20 × 30 cm,`,
  '2031.4.3,<em>Nets</em> drying,Mei Chén,1976–77,"Ink, wash and gold leaf",Bequest,140 × 45 cm,',
];

defineBackOfficeScene('import-upload', (staffPage) => staffPage.goto(`${ADMIN_URL}/imports`));

defineBackOfficeScene('import-wrong-encoding', async (staffPage) => {
  await uploadImportFile(staffPage, 'artworks', NEW_ARTWORKS, 'latin1');
  await staffPage.getByRole('alert').waitFor();
});

defineBackOfficeScene('import-columns', async (staffPage) => {
  await uploadImportFile(staffPage, 'artworks', NEW_ARTWORKS);
  await staffPage.getByText('Which column holds what?').waitFor();
});

defineBackOfficeScene('import-preview-added', async (staffPage) => {
  await uploadImportFile(staffPage, 'artworks', NEW_ARTWORKS);
  await openImportPreview(staffPage);
});

defineBackOfficeScene('import-preview-changed', async (staffPage) => {
  const change = '1987.14.2,Red Sails at Dusk,,1913,Oil on linen,,,';
  await uploadImportFile(staffPage, 'artworks', [...NEW_ARTWORKS, change]);
  await openImportPreview(staffPage);
});

defineBackOfficeScene('import-preview-unchanged', async (staffPage) => {
  await uploadImportFile(staffPage, 'artworks', [HEADER, '1987.14.2,,,,,,,']);
  await openImportPreview(staffPage);
});

defineBackOfficeScene('import-preview-rejected', async (staffPage) => {
  await uploadImportFile(staffPage, 'members', [
    'Email;Level;Member No;Expires',
    'ana.ruiz@example.com;Friend;4512;01/02/2031',
    'ben.example.com;Patron;4513;2031-06-30',
    'chloe@example.com;Gold;4514;2031-06-30',
    'dev@example.com;Patron;4515;2031-06-30',
  ]);
  await openImportPreview(staffPage);
});

defineBackOfficeScene('labels-exhibitions', (staffPage) => staffPage.goto(`${ADMIN_URL}/labels`));

defineBackOfficeScene('labels-artworks', (staffPage) =>
  staffPage.goto(`${ADMIN_URL}/labels?filter=artwork&q=night`),
);

defineBackOfficeScene('labels-no-results', (staffPage) =>
  staffPage.goto(`${ADMIN_URL}/labels?filter=tour&q=zeppelin`),
);
