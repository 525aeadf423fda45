import Pbf from 'pbf'

const IR_VERSION = 8
const OPSET_VERSION = 18

// Field numbers and enumeration values of onnx.proto.
const MODEL = { irVersion: 1, graph: 7, opsetImport: 8 }
const OPERATOR_SET = { version: 2 }
const GRAPH = { node: 1, name: 2, initializer: 5, input: 11, output: 12 }
const NODE = { input: 1, output: 2, operator: 4, attribute: 5 }
const ATTRIBUTE = { name: 1, integer: 3, type: 20 }
const TENSOR = { dims: 1, dataType: 2, floatData: 4, int64Data: 7, name: 8 }
const VALUE_INFO = { name: 1, type: 2 }
const TYPE = { tensorType: 1 }
const TENSOR_TYPE = { elementType: 1 }
const ATTRIBUTE_TYPE_INTEGER = 2
const DATA_TYPE = { float: 1, int64: 7 }

/**
 * Serialises a graph of standard ONNX operators. Each `add` method returns the name of the value
 * that it defines. Inputs and outputs are float32 tensors.
 */
export class OnnxGraph {
  private readonly graph = new Pbf()
  private valueCount = 0

  constructor(name: string) {
    this.graph.writeStringField(GRAPH.name, name)
  }

  addInput(name: string): string {
    this.writeValueInfo(GRAPH.input, name)
    return name
  }

  addOutput(name: string, value: string): string {
    this.writeNode('Identity', [value], name, {})
    this.writeValueInfo(GRAPH.output, name)
    return name
  }

  /** A number gives a scalar and an array a vector. */
  addConstant(
    dataType: keyof typeof DATA_TYPE,
    values: number | number[]
  ): string {
    const { graph } = this
    const name = this.createValueName('Constant')
    writeMessage(graph, GRAPH.initializer, () => {
      if (Array.isArray(values)) {
        graph.writeVarintField(TENSOR.dims, values.length)
      }
      graph.writeVarintField(TENSOR.dataType, DATA_TYPE[dataType])
      graph.writeStringField(TENSOR.name, name)
      if (dataType === 'float') {
        graph.writePackedFloat(TENSOR.floatData, [values].flat())
      } else {
        graph.writePackedVarint(TENSOR.int64Data, [values].flat())
      }
    })
    return name
  }

  /** @param inputs Value names, or int64 vectors such as shapes and axes. '' omits an input. */
  addNode(
    operator: string,
    inputs: (string | number[])[],
    attributes: Record<string, number> = {}
  ): string {
    const inputNames = inputs.map((input) =>
      typeof input === 'string' ? input : this.addConstant('int64', input)
    )
    const name = this.createValueName(operator)
    this.writeNode(operator, inputNames, name, attributes)
    return name
  }

  /** Selects the indices [`start`, `end`) of `axis`. */
  addSlice(value: string, axis: number, start: number, end: number): string {
    return this.addNode('Slice', [value, [start], [end], [axis]])
  }

  addZeroPadding(
    value: string,
    axis: number,
    leadingCount: number,
    trailingCount: number
  ): string {
    const counts = [leadingCount, trailingCount]
    return this.addNode('Pad', [value, counts, '', [axis]])
  }

  encodeModel(): Uint8Array {
    const model = new Pbf()
    model.writeVarintField(MODEL.irVersion, IR_VERSION)
    model.writeBytesField(MODEL.graph, this.graph.finish())
    writeMessage(model, MODEL.opsetImport, () =>
      model.writeVarintField(OPERATOR_SET.version, OPSET_VERSION)
    )
    return model.finish()
  }

  private createValueName(prefix: string): string {
    return `${prefix}_${this.valueCount++}`
  }

  private writeNode(
    operator: string,
    inputs: string[],
    output: string,
    attributes: Record<string, number>
  ): void {
    const { graph } = this
    writeMessage(graph, GRAPH.node, () => {
      for (const input of inputs) graph.writeStringField(NODE.input, input)
      graph.writeStringField(NODE.output, output)
      graph.writeStringField(NODE.operator, operator)
      for (const [name, value] of Object.entries(attributes)) {
        writeMessage(graph, NODE.attribute, () => {
          graph.writeStringField(ATTRIBUTE.name, name)
          graph.writeVarintField(ATTRIBUTE.integer, value)
          graph.writeVarintField(ATTRIBUTE.type, ATTRIBUTE_TYPE_INTEGER)
        })
      }
    })
  }

  private writeValueInfo(field: number, name: string): void {
    const { graph } = this
    writeMessage(graph, field, () => {
      graph.writeStringField(VALUE_INFO.name, name)
      writeMessage(graph, VALUE_INFO.type, () =>
        writeMessage(graph, TYPE.tensorType, () =>
          graph.writeVarintField(TENSOR_TYPE.elementType, DATA_TYPE.float)
        )
      )
    })
  }
}

function writeMessage(writer: Pbf, field: number, writeFields: () => void) {
  writer.writeMessage(field, writeFields, null)
}
