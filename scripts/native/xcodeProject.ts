/** Reads the parts of project.pbxproj that the checks need. */
import { join } from 'node:path';

import { parse } from '@bacons/xcode/json';

import { readText } from './support';

/** The fields, of any `isa`, that this module reads. Ids refer to objects. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  targets?: string[];
  target?: string;
  dependencies?: string[];
  productReference?: string;
  buildPhases?: string[];
  dstSubfolderSpec?: number;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
}

export interface BuildPhase {
  isa: string;
  dstSubfolderSpec?: number;
  /** Relative to the repository, or the bare name of a built product. */
  paths: string[];
}

export interface XcodeTarget {
  name: string;
  productName: string;
  dependencyNames: string[];
  phases: BuildPhase[];
  /** For each configuration, the project's settings and then the target's. */
  configurations: Array<Record<string, unknown>>;
}

export interface XcodeProject {
  /** Every file in the navigator, relative to the repository. */
  filePaths: string[];
  targets: XcodeTarget[];
}

export function readXcodeProject(): XcodeProject {
  const project = parse(readText('ios/Farthing.xcodeproj/project.pbxproj'));
  const objects = project.objects as Record<string, ProjectObject>;
  const pathsById = new Map<string, string>();

  function getObject(id = ''): ProjectObject {
    const object = objects[id];
    if (object === undefined) {
      throw new Error(`project.pbxproj has no object with id "${id}"`);
    }
    return object;
  }

  function collectPaths(id: string, parentPath: string): void {
    const { path = '', sourceTree, children } = getObject(id);
    if (children) {
      children.forEach(child => collectPaths(child, join(parentPath, path)));
    } else if (sourceTree === '<group>') {
      pathsById.set(id, join(parentPath, path));
    }
  }

  function readPhase(id: string): BuildPhase {
    const { isa, dstSubfolderSpec, files = [] } = getObject(id);
    const paths = files.map(buildFileId => {
      const { fileRef = '' } = getObject(buildFileId);
      return pathsById.get(fileRef) ?? getObject(fileRef).path ?? '';
    });
    return { isa, dstSubfolderSpec, paths };
  }

  function listConfigurations(owner: ProjectObject): ProjectObject[] {
    const list = getObject(owner.buildConfigurationList);
    return (list.buildConfigurations ?? []).map(getObject);
  }

  function readTarget(target: ProjectObject): XcodeTarget {
    return {
      name: target.name ?? '',
      productName: getObject(target.productReference).path ?? '',
      dependencyNames: (target.dependencies ?? []).map(
        id => getObject(getObject(id).target).name ?? '',
      ),
      phases: (target.buildPhases ?? []).map(readPhase),
      configurations: listConfigurations(target).map(configuration => ({
        ...listConfigurations(root).find(
          ({ name }) => name === configuration.name,
        )?.buildSettings,
        ...configuration.buildSettings,
      })),
    };
  }

  const root = getObject(project.rootObject);
  collectPaths(root.mainGroup ?? '', 'ios');
  return {
    filePaths: [...pathsById.values()],
    targets: (root.targets ?? []).map(getObject).map(readTarget),
  };
}
