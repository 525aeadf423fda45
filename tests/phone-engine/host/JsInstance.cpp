#include "JsInstance.h"

#include <ReactCommon/CxxTurboModuleUtils.h>
#include <ReactCommon/TurboModuleBinding.h>
#include <jsc/JSCRuntime.h>
#include <jsi/jsilib.h>

#include "BelterAudioControl.h"
#include "Harness.h"

using namespace facebook;

namespace {

/** `call` receives the first argument. */
void defineGlobalFunction(
    jsi::Runtime& runtime, const char* name, std::function<void(const jsi::Value&)> call) {
  runtime.global().setProperty(
      runtime, name,
      jsi::Function::createFromHostFunction(
          runtime, jsi::PropNameID::forAscii(runtime, name), 1,
          [call](jsi::Runtime&, const jsi::Value&, const jsi::Value* arguments, size_t count) {
            jsi::Value undefined;
            call(count > 0 ? arguments[0] : undefined);
            return undefined;
          }));
}

}  // namespace

void JsInstance::runBundle(const std::string& path) {
  runtime_ = jsc::makeJSCRuntime();
  react::TurboModuleBinding::install(
      *runtime_, [this](jsi::Runtime&, const std::string& name) { return getModule(name); });
  defineGlobalFunction(*runtime_, "sendMessage", [this](const jsi::Value& message) {
    writeLine("message " + message.asString(*runtime_).utf8(*runtime_));
  });
  defineGlobalFunction(*runtime_, "setRouteMuted", [](auto&) { BelterSetRouteMuted(); });
  defineGlobalFunction(*runtime_, "closeMicNatively", [](auto&) { BelterCloseMic(); });
  runtime_->evaluateJavaScript(std::make_shared<jsi::FileBuffer>(path), path);
}

void JsInstance::deliverMessage(const std::string& message) {
  runtime_->global()
      .getPropertyAsFunction(*runtime_, "receiveMessage")
      .call(*runtime_, jsi::String::createFromUtf8(*runtime_, message));
}

void JsInstance::invalidate() {
  // React Native's order, in which a module's threads outlive the start of the runtime's teardown.
  modules_.clear();
  runtime_.reset();
}

void JsInstance::invokeAsync(react::CallFunc&& call) noexcept {
  jsQueue_.postTask([self = shared_from_this(), call = std::move(call)] {
    if (self->runtime_) call(*self->runtime_);
  });
}

void JsInstance::invokeSync(react::CallFunc&&) {
  throw std::logic_error("JsInstance does not support invokeSync");
}

std::shared_ptr<react::TurboModule> JsInstance::getModule(const std::string& name) {
  const auto& factories = react::globalExportedCxxTurboModuleMap();
  auto& module = modules_[name];
  if (!module && factories.contains(name)) module = factories.at(name)(shared_from_this());
  return module;
}
