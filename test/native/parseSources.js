// Takes a language and some files, and prints those of them that have no syntax error.

const { readFileSync } = require('node:fs');
const { Language, Parser } = require('web-tree-sitter');

async function main(language, ...files) {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`),
    ),
  );
  console.log(
    JSON.stringify(
      files.filter(
        file => !parser.parse(readFileSync(file, 'utf8')).rootNode.hasError,
      ),
    ),
  );
}

main(...process.argv.slice(2));
