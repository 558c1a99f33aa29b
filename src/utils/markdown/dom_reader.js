import {DomHandler, DomUtils, Parser} from 'htmlparser2';

/** Returns the text inside `element`. Unlike `textContent`, it does not recurse, so any depth is safe. */
export function getTextContent(element) {
  return DomUtils.filter(node => node.type === 'text', element)
    .map(node => node.data)
    .join('');
}

/** Builds a DOM from chunks of HTML, parsing only as far as its callers read. */
export class DomReader {
  #chunks;
  #handler = new DomHandler();
  #parser = new Parser(this.#handler, {recognizeSelfClosing: true});
  #hasEnded = false;

  /** @param {Iterator<string>} chunks */
  constructor(chunks) {
    this.#chunks = chunks;
  }

  get root() {
    return this.#handler.root;
  }

  /** Yields each child of `parent` once it has started. Its content may still be incomplete. */
  *readChildren(parent) {
    for (let index = 0; ; index += 1) {
      while (index >= parent.children.length && !this.#isComplete(parent)) {
        this.#parseNextChunk();
      }
      if (index >= parent.children.length) {
        return;
      }
      yield parent.children[index];
    }
  }

  /** Parses to the end of `node`, and returns it. */
  readNode(node) {
    while (!this.#isComplete(node)) {
      this.#parseNextChunk();
    }
    return node;
  }

  #isComplete(node) {
    let ancestor = node;
    while (ancestor && !ancestor.next) {
      ancestor = ancestor.parent;
    }
    return this.#hasEnded || ancestor !== null;
  }

  #parseNextChunk() {
    const {value, done} = this.#chunks.next();
    this.#hasEnded = done;
    if (done) {
      this.#parser.end();
    } else {
      this.#parser.write(value);
    }
  }
}
