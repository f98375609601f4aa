import { SaxesParser } from 'saxes';

export interface XmlElement {
  /** Without its namespace prefix, which differs between spreadsheet programs. */
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  parent: XmlElement | undefined;
}

/** Calls `visit` at each closing tag of `xml`, without keeping the document tree in memory. */
export function visitElements(xml: string, visit: (element: XmlElement) => void): void {
  const parser = new SaxesParser({ xmlns: false });
  let current: XmlElement | undefined;
  parser.on('opentag', ({ name, attributes }) => {
    current = { name: name.slice(name.indexOf(':') + 1), attributes, text: '', parent: current };
  });
  parser.on('text', (text) => {
    if (current) current.text = text;
  });
  parser.on('closetag', () => {
    if (current) visit(current);
    current = current?.parent;
  });
  parser.write(xml).close();
}

/** Returns the attributes of each child of the elements named `parentName`. */
export function listChildAttributes(xml: string, parentName: string): XmlElement['attributes'][] {
  const children: XmlElement['attributes'][] = [];
  visitElements(xml, ({ attributes, parent }) => {
    if (parent?.name === parentName) children.push(attributes);
  });
  return children;
}
