import type { Classes, Patterns } from "@/types/lexicon";

import { cacheByWord } from "./cache";
import { isSyllable } from "./scan";
import type { Speller } from "./spelling";
import { addTo, type Vocabulary } from "./vocabulary";

/** A point partway through one or more patterns. */
export interface GraphNode {
  id: number;
  /** Where each form or class leads. */
  edges?: Map<string, GraphNode[]>;
  /** Nodes reached without reading a word. */
  skips?: GraphNode[];
  /** Lets patterns that begin alike share their nodes. */
  afterElement?: Map<string, GraphNode>;
}

export interface GraphBuilder {
  createNode(): GraphNode;
  /** Adds a row of elements, and returns the node at its end. */
  addPath(from: GraphNode, elements: string[]): GraphNode;
}

/** The edge that any word may follow. */
export const ANY_WORD = "~";
const DEFAULT_GAP = 3;
const NOT_ASCII = /[^ -~]/;

// Splits a list into its patterns, without comments.
export function splitList(patterns: Patterns = ""): string[] {
  return patterns
    .replace(/\/\/.*/g, "")
    .split(/[,\n]/)
    .map((pattern) => pattern.trim())
    .filter(Boolean);
}

// Splits a piece of a pattern so that each Japanese or Korean character stands alone.
function splitSyllables(piece: string): string[] {
  if (!NOT_ASCII.test(piece)) return [piece];
  return [...piece.normalize("NFKC")]
    .map((letter) => (isSyllable(letter) ? ` ${letter} ` : letter))
    .join("")
    .split(" ")
    .filter((word) => word !== "" && word !== "*");
}

// Creates the builder that turns the elements of patterns into a graph of words.
export function createGraphBuilder(
  classes: Classes,
  vocabulary: Vocabulary,
  spell: Speller,
): GraphBuilder {
  let nodeCount = 0;

  function createNode(): GraphNode {
    return { id: nodeCount++ };
  }

  // Reads one choice, such as "no_one" or "can't", as a row of forms and classes.
  const readChoice = cacheByWord((choice): string[] =>
    choice.split(/[_-]/).flatMap((piece) => {
      if (piece.startsWith("@")) return [piece];
      if (piece === "" || /[<>^$#~?!@()]/.test(piece)) {
        throw new Error(`Misplaced sign in the pattern element "${choice}"`);
      }
      const forms = splitSyllables(piece).flatMap(spell);
      forms.forEach(({ text }) => vocabulary.addForm(text));
      return forms.map(({ text }) => text);
    }),
  );

  // Files a class's single words in the vocabulary, and returns its longer members.
  const readClass = cacheByWord((name): string[][] => {
    const members = classes[name.slice(1)];
    if (members === undefined) throw new Error(`Unknown class ${name}`);
    return splitList(members).flatMap((member) => {
      if (member.includes(" ")) return [member.split(/ +/)];
      if (member.startsWith("-")) {
        for (const choice of member.slice(1).split("|")) {
          vocabulary.addException(readChoice(choice).join(""), name);
        }
        return [];
      }
      return member.split("|").flatMap((choice) => {
        const [symbol, ...rest] = readChoice(choice);
        if (symbol === undefined || rest.length > 0) return [[choice]];
        vocabulary.addMember(symbol, name);
        return symbol.startsWith("@") ? readClass(symbol) : [];
      });
    });
  });

  function addSkip(from: GraphNode, to: GraphNode): void {
    (from.skips ??= []).push(to);
  }

  function addEdge(from: GraphNode, symbol: string, to: GraphNode): void {
    addTo((from.edges ??= new Map()), symbol, to);
    if (!symbol.startsWith("@")) return;
    for (const member of readClass(symbol)) addSkip(addPath(from, member), to);
  }

  function addRow(from: GraphNode, symbols: string[], to: GraphNode): void {
    symbols.reduce((node, symbol, index) => {
      const next = index === symbols.length - 1 ? to : createNode();
      addEdge(node, symbol, next);
      return next;
    }, from);
  }

  function addGap(from: GraphNode, length: number, to: GraphNode): void {
    addSkip(from, to);
    if (length === 0) return;
    const next = createNode();
    addEdge(from, ANY_WORD, next);
    addGap(next, length - 1, to);
  }

  function addElement(from: GraphNode, element: string): GraphNode {
    const shared = from.afterElement?.get(element);
    if (shared) return shared;
    const to = createNode();
    (from.afterElement ??= new Map()).set(element, to);
    if (/^~\d*$/.test(element)) {
      addGap(from, Number(element.slice(1)) || DEFAULT_GAP, to);
    } else if (element.endsWith("?")) {
      addSkip(from, to);
      addSkip(addElement(from, element.slice(0, -1)), to);
    } else {
      for (const choice of element.split("|")) {
        addRow(from, readChoice(choice), to);
      }
    }
    return to;
  }

  function addPath(from: GraphNode, elements: string[]): GraphNode {
    return elements.reduce(addElement, from);
  }

  return { createNode, addPath };
}
