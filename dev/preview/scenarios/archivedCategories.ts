import { PRESET_CATEGORIES } from '../../../src/domain/category';
import { setCategoryArchived } from '../../../src/operations/categories';
import type { OperationContext } from '../../../src/operations/context';

/** Every category is archived. */
export async function seedScenario(context: OperationContext): Promise<void> {
  for (const { id } of PRESET_CATEGORIES) {
    await setCategoryArchived(context, { id, archived: true });
  }
}
