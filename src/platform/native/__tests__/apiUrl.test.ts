import { execFileSync } from 'node:child_process';

/** Evaluates `script` in a new Node process, because both configurations read the environment. */
function runScript(script: string, apiUrl: string): string {
  const env = { ...process.env, RANGESEAL_API_URL: apiUrl, RANGESEAL_KEY_PASSWORD: 'secret' };
  return execFileSync('node', ['-e', script], { encoding: 'utf8', env, stdio: 'pipe' });
}

describe('Babel', () => {
  function transformSource(source: string): string {
    const script = `console.log(require('@babel/core').transformSync('${source}', { filename: 'index.js' }).code)`;
    return runScript(script, 'https://api.example.com');
  }

  it('inlines the API address', () => {
    expect(transformSource('f(process.env.RANGESEAL_API_URL)')).toContain(
      'https://api.example.com',
    );
  });

  it('inlines no other environment variable', () => {
    expect(transformSource('f(process.env.RANGESEAL_KEY_PASSWORD)')).not.toContain('secret');
  });
});

describe('a release bundle', () => {
  const script = `require('./metro.config').transformer.getTransformOptions([], { dev: false })`;

  it.each(['', 'http://api.example.com', 'https://'])('refuses the API address "%s"', (apiUrl) => {
    expect(() => runScript(script, apiUrl)).toThrow('requires RANGESEAL_API_URL');
  });

  it('accepts an HTTPS address', () => {
    expect(() => runScript(script, 'https://api.example.com')).not.toThrow();
  });
});
