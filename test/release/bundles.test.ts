import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TEST_PASSWORD } from '@/dev/portal/testAccounts';

const readExportedFile = (filePath) => readFileSync(path.join(__dirname, '../../dist', filePath));
const { fileMetadata } = JSON.parse(readExportedFile('metadata.json').toString());

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  const { bundle, assets } = fileMetadata[platform];
  const { sources, sourcesContent } = JSON.parse(readExportedFile(`${bundle}.map`).toString());

  it('contains the device adapters', () => {
    expect(sources).toContain('/services/createDeviceServices.ts');
  });

  it('contains no module from dev, test, bench or server', () => {
    expect(sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source))).toEqual([]);
  });

  it('contains no test login', () => {
    const hasLogin = (content) =>
      content?.includes(`'${TEST_PASSWORD}'`) || content?.includes('newstarter');

    expect(sources.filter((_, index) => hasLogin(sourcesContent[index]))).toEqual([]);
  });

  it('ships only the five text fonts and one icon font', () => {
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(6);
  });
});
