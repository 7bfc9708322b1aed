import { BottomSheetModal as BaseModal } from "@gorhom/bottom-sheet/mock";
import { createElement } from "react";

export * from "@gorhom/bottom-sheet/mock";

export class BottomSheetModal extends BaseModal {
  render() {
    return createElement(this.props.containerComponent, null, super.render());
  }
}
