import swiftLanguage from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import type { Problems, ProjectFiles } from './projectFiles'

const MAX_LINE_LENGTH = 100

registerDynamicLanguage({ swift: swiftLanguage })

/** The tree-sitter grammar rejects `try` at the end of an `if` condition; use `guard` there. */
export const parseSwift = (source: string) => parse('swift', source).root()

export function listDescendants(node: SgNode): SgNode[] {
  return node.children().flatMap((child) => [child, ...listDescendants(child)])
}

const NODE_RULES: Record<string, (node: SgNode) => boolean> = {
  // The parser represents a missing token as an empty leaf.
  'syntax error': (node) =>
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''),
  'force unwrap': (node) =>
    node.kind() === 'bang' && node.parent()?.kind() === 'postfix_expression',
  'force cast': (node) => node.kind() === 'as!',
  'force try': (node) =>
    node.kind() === 'try_operator' && node.text() === 'try!',
  'call to print or fatalError': (node) =>
    node.kind() === 'call_expression' &&
    /^(print|fatalError)\(/.test(node.text()),
}

export function* checkSwiftSources(files: ProjectFiles): Problems {
  for (const filePath of files.listFiles(/\.swift$/)) {
    const source = files.readText(filePath)
    for (const node of listDescendants(parseSwift(source))) {
      for (const [message, isViolation] of Object.entries(NODE_RULES)) {
        if (isViolation(node)) {
          yield `${filePath}:${node.range().start.line + 1}: ${message}`
        }
      }
    }
    for (const [lineIndex, line] of source.split('\n').entries()) {
      if (line.length > MAX_LINE_LENGTH) {
        yield `${filePath}:${lineIndex + 1}: line exceeds ${MAX_LINE_LENGTH} characters`
      }
    }
  }
}
