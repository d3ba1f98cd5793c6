import fs from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { PROJECT_ROOT, readText } from './project';
import { GOLD_GRADIENT, HERO_GRADIENT, HERO_PALETTE } from '../../src/constants/colors';
import { ROLLOVER_HOUR, WIDGET_NIGHT_COUNT } from '../../src/engine';
import { APP_GROUP, SNAPSHOT_KEY, TAP_KEY_PREFIX } from '../../src/services/widgets/identifiers';
import { StoredTapSchema } from '../../src/services/widgets/storedTap';
import { WIDGET_SNAPSHOT } from '../widgetSnapshot';

registerDynamicLanguage({ swift });

const TARGET_DIRECTORY = path.join(PROJECT_ROOT, 'targets/widget');
const fileNames = fs
  .readdirSync(TARGET_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.swift'));
const targetRoot = parse(
  'swift',
  fileNames.map((name) => readText(TARGET_DIRECTORY, name)).join('\n'),
).root();

/** The parser reports an unexpected token as an ERROR node, and a missing one as an empty node. */
function listSyntaxErrorLines(source: string) {
  const errorLines: number[] = [];
  const pendingNodes = [parse('swift', source).root()];
  for (const node of pendingNodes) {
    if (node.kind() === 'ERROR' || node.text() === '') errorLines.push(node.range().start.line + 1);
    pendingNodes.push(...node.children());
  }
  return errorLines;
}

function listDeclarations(kind: 'class_declaration' | 'property_declaration', name: string) {
  return targetRoot.findAll({ rule: { kind, has: { field: 'name', regex: `^${name}$` } } });
}

function listMemberNames(typeName: string, kind: 'property_declaration' | 'enum_entry') {
  return listDeclarations('class_declaration', typeName)
    .flatMap((declaration) => declaration.findAll({ rule: { kind } }))
    .map((member) => member.field('name')?.text());
}

function getConstantSource(name: string) {
  return listDeclarations('property_declaration', name)
    .find((declaration) => declaration.text().startsWith('static let'))
    ?.field('value')
    ?.text();
}

describe('syntax', () => {
  it.each(fileNames)('%s parses', (fileName) => {
    expect(listSyntaxErrorLines(readText(TARGET_DIRECTORY, fileName))).toEqual([]);
  });

  it.each(['struct A { let = }', 'struct A { let a: Int'])('the check rejects "%s"', (source) => {
    expect(listSyntaxErrorLines(source)).not.toEqual([]);
  });
});

describe('the storage module', () => {
  const swiftSource = readText(PROJECT_ROOT, 'modules/tawny-storage/ios/TawnyStorageModule.swift');

  it('parses', () => {
    expect(listSyntaxErrorLines(swiftSource)).toEqual([]);
  });

  it('defines the functions that TypeScript declares', () => {
    const declaration = readText(PROJECT_ROOT, 'src/services/storageModule.ts');
    expect(swiftSource.match(/(?<=Function\(")\w+/g)).toEqual(
      declaration.match(/(?<=^ {2})\w+(?=\()/gm) ?? [],
    );
  });
});

describe('agreement with TypeScript', () => {
  it.each([
    ['appGroup', APP_GROUP],
    ['snapshotKey', SNAPSHOT_KEY],
    ['tapKeyPrefix', TAP_KEY_PREFIX],
    ['snapshotNightCount', WIDGET_NIGHT_COUNT],
    ['rolloverHour', ROLLOVER_HOUR],
  ])('%s is %j', (name, expectedValue) => {
    expect(getConstantSource(name)).toBe(JSON.stringify(expectedValue));
  });

  it('has the fields of a snapshot', () => {
    expect(listMemberNames('WidgetSnapshot', 'property_declaration')).toEqual(
      Object.keys(WIDGET_SNAPSHOT),
    );
  });

  it('has the fields of a tap', () => {
    expect(listMemberNames('WidgetTap', 'property_declaration')).toEqual(
      Object.keys(StoredTapSchema.entries),
    );
  });

  it('has the sources of a tap', () => {
    expect(listMemberNames('TapSource', 'enum_entry')).toEqual(
      StoredTapSchema.entries.source.options,
    );
  });

  it.each<[string, readonly string[]]>([
    ['text', [HERO_PALETTE.text]],
    ['secondaryText', [HERO_PALETTE.secondaryText]],
    ['onAccent', [HERO_PALETTE.onAccent]],
    ['heroGradient', HERO_GRADIENT],
    ['goldGradient', GOLD_GRADIENT],
  ])('Theme.%s has the app’s colors', (name, expectedColors) => {
    const literals = getConstantSource(name)?.match(/0x\w{6}/g);
    expect(literals?.map((literal) => literal.replace('0x', '#'))).toEqual(expectedColors);
  });
});
