/** Runs every check of the native code that needs neither platform's SDK. */
import { checkAndroidReferences } from './checkAndroidReferences';
import { checkCodegen } from './checkCodegen';
import { checkIdentifiers } from './checkIdentifiers';
import {
  checkXmlSyntax,
  lintKotlin,
  lintSwift,
  runKotlinTests,
  runSwiftTests,
} from './checkSources';
import { checkXcodeProject } from './checkXcodeProject';

/** Each check throws on failure, and may return a detail for the report. */
const CHECKS: Record<string, () => string | void> = {
  'TurboModules match their generated specs': checkCodegen,
  'Xcode project is consistent': checkXcodeProject,
  'Android references resolve': checkAndroidReferences,
  'Identifiers agree across targets': checkIdentifiers,
  'XML files are well formed': checkXmlSyntax,
  'Swift files parse and pass swift-format': lintSwift,
  'Kotlin files parse and pass ktlint': lintKotlin,
  'Swift tests pass': runSwiftTests,
  'Kotlin tests pass': runKotlinTests,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    const detail = runCheck();
    console.log(`ok    ${name}${detail ? ` (${detail})` : ''}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${String(error)}\n`);
    process.exitCode = 1;
  }
}
