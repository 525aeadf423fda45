#pragma once

#include <algorithm>
#include <cerrno>
#include <cstdint>
#include <fstream>
#include <string>
#include <string_view>
#include <system_error>

namespace belter {

/** Random access to the bytes of a file whose content is not trusted. */
class BinaryFile {
 public:
  explicit BinaryFile(const std::string& path) : stream_(path, std::ios::binary | std::ios::ate) {
    if (!stream_)
      throw std::system_error(errno, std::generic_category(), "opening the file failed");
    size_ = stream_.tellg();
    stream_.exceptions(std::ios::failbit | std::ios::badbit);
  }

  uint64_t getSize() const { return size_; }

  /** Returns fewer than `byteCount` bytes at the end of the file. */
  std::string readBytes(uint64_t offset, uint64_t byteCount) {
    if (offset >= size_) return {};
    std::string bytes(std::min(byteCount, size_ - offset), '\0');
    stream_.seekg(offset).read(bytes.data(), bytes.size());
    return bytes;
  }

 private:
  std::ifstream stream_;
  uint64_t size_ = 0;
};

inline uint64_t parseBigEndian(std::string_view bytes, uint64_t offset, int byteCount) {
  uint64_t value = 0;
  for (const uint8_t byte : bytes.substr(offset, byteCount)) value = value << 8 | byte;
  return value;
}

}  // namespace belter
