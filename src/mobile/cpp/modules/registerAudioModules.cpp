#include "modules/registerAudioModules.h"

#include <ReactCommon/CxxTurboModuleUtils.h>

#include "modules/AudioCodecModule.h"
#include "modules/AudioEngineModule.h"

namespace belter {

namespace {

template <typename Module>
void registerModule() {
  react::registerCxxModuleToGlobalModuleMap(
      std::string(Module::kModuleName), [](std::shared_ptr<react::CallInvoker> jsInvoker) {
        return std::make_shared<Module>(std::move(jsInvoker));
      });
}

}  // namespace

void registerAudioModules() {
  registerModule<AudioEngineModule>();
  registerModule<AudioCodecModule>();
}

}  // namespace belter
