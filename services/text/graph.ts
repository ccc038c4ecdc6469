import type { Classes, Patterns } from "@/types/lexicon";

import { cacheByWord } from "./cache";
import { isSyllable } from "./scan";
import type { Speller } from "./spelling";
import { addTo, type Vocabulary } from "./vocabulary";

/** A point partway through one or more patterns. */
export interface GraphNode {
  id: number;
  /** Where each form or class leads. */
  edges: Map<string, GraphNode[]> | undefined;
  /** Nodes reached without reading a word. */
  skips: GraphNode[] | undefined;
  /** Lets patterns that begin alike share their nodes. */
  afterElement: Map<string, GraphNode> | undefined;
}

export interface GraphBuilder {
  createNode(): GraphNode;
  /** Lists the words of a row of elements in the vocabulary, and throws if one is malformed. */
  learn(elements: string[]): void;
  /** Adds a row of learned elements, and returns the node at its end. */
  addPath(from: GraphNode, elements: string[]): GraphNode;
  /** Gives a node its edges and skips. Most are never reached, so this waits until one is. */
  open(node: GraphNode): void;
}

/** The edge that any word may follow. */
export const ANY_WORD = "~";
const DEFAULT_GAP = 3;
const GAP = /^~\d*$/;
const MISPLACED_SIGN = /[<>^$#~?!@()]/;
const MAY_HAVE_SYLLABLE = /[\u1100-\uffff]/;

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
  if (!MAY_HAVE_SYLLABLE.test(piece)) return [piece];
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
    return {
      id: nodeCount++,
      edges: undefined,
      skips: undefined,
      afterElement: undefined,
    };
  }

  // Reads one choice, such as "no_one" or "can't", as a row of forms and classes.
  const readChoice = cacheByWord((choice) => {
    const symbols: string[] = [];
    choice.split(/[_-]/).forEach((piece) => {
      if (piece.startsWith("@")) {
        symbols.push(piece);
        return;
      }
      if (piece === "" || MISPLACED_SIGN.test(piece)) {
        throw new Error(`Misplaced sign in the pattern element "${choice}"`);
      }
      splitSyllables(piece).forEach((word) =>
        spell(word).forEach(({ text }) => {
          vocabulary.addForm(text);
          symbols.push(text);
        }),
      );
    });
    return symbols;
  });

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
        const symbols = readChoice(choice);
        const symbol = symbols[0];
        if (symbol === undefined || symbols.length > 1) return [[choice]];
        vocabulary.addMember(symbol, name);
        return symbol.startsWith("@") ? readClass(symbol) : [];
      });
    });
  });

  const learned = new Set<string>();

  function learnElement(element: string): void {
    if (learned.has(element) || GAP.test(element)) return;
    learned.add(element);
    if (element.endsWith("?")) return learnElement(element.slice(0, -1));
    if (element.startsWith("@") && !/[|_-]/.test(element)) {
      return readClass(element).forEach(learn);
    }
    element.split("|").forEach((choice) =>
      readChoice(choice).forEach((symbol) => {
        if (symbol.startsWith("@")) learnElement(symbol);
      }),
    );
  }

  function learn(elements: string[]): void {
    elements.forEach(learnElement);
  }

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
    return to;
  }

  function addPath(from: GraphNode, elements: string[]): GraphNode {
    return elements.reduce(addElement, from);
  }

  function open(from: GraphNode): void {
    // The map grows as it is read, which takes in the longer members of classes.
    from.afterElement?.forEach((to, element) => {
      if (GAP.test(element)) {
        addGap(from, Number(element.slice(1)) || DEFAULT_GAP, to);
      } else if (element.endsWith("?")) {
        addSkip(from, to);
        addSkip(addElement(from, element.slice(0, -1)), to);
      } else {
        element
          .split("|")
          .forEach((choice) => addRow(from, readChoice(choice), to));
      }
    });
    from.afterElement = undefined;
  }

  return { createNode, learn, addPath, open };
}
