const {spawnSync} = require('node:child_process');
const {createHash} = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {deflateSync} = require('node:zlib');

const GIT_ENVIRONMENT = {
  PATH: process.env.PATH,
  GIT_CONFIG_GLOBAL: os.devNull,
  GIT_CONFIG_NOSYSTEM: '1',
};

/**
 * The git objects of every repository. Objects stay in memory until a `git`
 * command needs them, and refs live in the repositories, so a reset touches no file.
 */
class ObjectStore {
  constructor() {
    this.objects = new Map();
    this.unsavedObjects = new Map();
    this.commandResults = new Map();
    this.directory = null;
  }

  writeObject(type, content) {
    const bytes = Buffer.concat([
      Buffer.from(`${type} ${content.length}\0`),
      content,
    ]);
    const sha = createHash('sha1').update(bytes).digest('hex');
    if (!this.objects.has(sha)) {
      this.objects.set(sha, {type, content});
      this.unsavedObjects.set(sha, bytes);
    }
    return sha;
  }

  /** Returns the type of an object in memory, or undefined. */
  getType(sha) {
    return this.objects.get(sha)?.type;
  }

  /** Returns an object's content, loading it from disk if `git` created it. */
  readObject(type, sha) {
    if (!this.objects.has(sha)) {
      this.objects.set(sha, {
        type,
        content: this.runGit(['cat-file', type, sha]).stdout,
      });
    }
    return this.objects.get(sha).content;
  }

  /** Runs `git`. Commands name objects by sha, so their results are cached. */
  runGit(args, {allowedStatuses = [0]} = {}) {
    const key = args.join('\0');
    if (!this.commandResults.has(key)) {
      this.saveObjects();
      const result = spawnSync('git', ['--literal-pathspecs', ...args], {
        cwd: this.directory,
        env: GIT_ENVIRONMENT,
        maxBuffer: 2 ** 30,
      });
      if (!allowedStatuses.includes(result.status)) {
        throw new Error(
          `git ${args.join(' ')} failed: ${result.error ?? result.stderr}`,
        );
      }
      this.commandResults.set(key, result);
    }
    return this.commandResults.get(key);
  }

  saveObjects() {
    if (!this.directory) {
      this.directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fake-github-'));
      spawnSync('git', ['init', '--bare', '--template='], {
        cwd: this.directory,
        env: GIT_ENVIRONMENT,
      });
    }
    this.unsavedObjects.forEach((bytes, sha) => {
      const filePath = path.join(
        this.directory,
        'objects',
        sha.slice(0, 2),
        sha.slice(2),
      );
      if (!fs.existsSync(filePath)) {
        fs.mkdirSync(path.dirname(filePath), {recursive: true});
        fs.writeFileSync(filePath, deflateSync(bytes, {level: 1}));
      }
    });
    this.unsavedObjects.clear();
  }

  removeDirectory() {
    if (this.directory) {
      fs.rmSync(this.directory, {recursive: true, force: true});
    }
  }
}

module.exports = {ObjectStore};
